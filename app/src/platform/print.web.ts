const FRAME_ID = 'print-frame';

/** Prints from a hidden iframe, because expo-print ignores `html` in a browser. */
export async function printHtml(html: string): Promise<void> {
  // Removed only now: mobile browsers return from `print()` while they still need the frame.
  document.getElementById(FRAME_ID)?.remove();

  const frame = document.createElement('iframe');
  frame.id = FRAME_ID;
  frame.srcdoc = html;
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}
