import { useCallback, useState } from 'react';
import { createPortal } from 'react-dom';

const FILL = { position: 'absolute', inset: 0 };

// A video element that is mounted anew loses its place and buffer. Here it stays mounted under
// `anchor`, and its DOM node moves to wherever `view` is drawn.
export function useMovable(view) {
  const [holder] = useState(() =>
    Object.assign(document.createElement('div'), { style: 'height: 100%' }),
  );
  const adopt = useCallback((slot) => void slot?.append(holder), [holder]);
  return { anchor: createPortal(view, holder), view: <div ref={adopt} style={FILL} /> };
}
