// Hides the browser's own bars. Where it will not, as on an iPhone, the sheet still fills the window.
export function fillDisplay({ onExit }) {
  const noticeExit = () => document.fullscreenElement || onExit();
  document.documentElement.requestFullscreen?.().catch(() => {});
  document.addEventListener('fullscreenchange', noticeExit);
  return () => {
    document.removeEventListener('fullscreenchange', noticeExit);
    if (document.fullscreenElement) document.exitFullscreen();
  };
}
