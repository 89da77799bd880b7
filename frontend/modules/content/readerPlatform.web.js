export const linkProps = (href) => ({ href, hrefAttrs: { target: '_blank', rel: 'noreferrer' } });

export function moveFocus(element) {
  element.tabIndex = -1;
  element.focus({ preventScroll: true });
}

export const voiceOptions = (language) => ({ language });

export function stayAwake() {}

export const sharing = {
  label: 'Copy the link',
  doneLabel: 'Link copied',
  async share(_title, link) {
    // Browsers offer the clipboard only over HTTPS.
    if (!window.isSecureContext) throw new Error('Select the link above and copy it.');
    await navigator.clipboard.writeText(link);
  },
};
