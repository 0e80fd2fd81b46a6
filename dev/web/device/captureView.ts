import type { CaptureView } from '@domain/device';
import html2canvas from 'html2canvas-pro';

export const captureView: CaptureView = async (view, { width }) => {
  const element = view as unknown as HTMLElement;
  const canvas = await html2canvas(element, { scale: width / element.offsetWidth, logging: false });
  return canvas.toDataURL('image/png');
};
