import { code128, drawingSVG, qrcode } from 'bwip-js/browser';
import { type ReactNode, useMemo } from 'react';

interface Props {
  format: 'qr' | 'code128';
  text: string;
  label: string;
  width: number | string;
}

/** Black on white with its quiet zone, whatever the theme, so that any scanner reads it. */
export function CodeImage({ format, text, label, width }: Props): ReactNode {
  const source = useMemo(() => {
    const options = { text, backgroundcolor: 'FFFFFF', paddingwidth: 10 };
    const svg =
      format === 'qr'
        ? qrcode({ ...options, bcid: 'qrcode', paddingheight: 10 }, drawingSVG())
        : code128({ ...options, bcid: 'code128', height: 14 }, drawingSVG());
    return `data:image/svg+xml,${encodeURIComponent(svg)}`;
  }, [format, text]);
  return <img src={source} alt={label} style={{ width, maxWidth: '100%', alignSelf: 'center' }} />;
}
