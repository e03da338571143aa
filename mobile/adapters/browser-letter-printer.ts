import type { InvitationLetter } from '@seaglass/domain/admin';

/** Black on white in either theme. */
const LETTER_STYLES = `
  @page { margin: 25mm; }
  body { margin: 0; font: 12pt/1.6 system-ui, sans-serif; overflow-wrap: anywhere; }
  article + article { break-before: page; }
  header { padding-bottom: 4mm; border-bottom: 1pt solid; font-size: 14pt; font-weight: 700; }
  h1 { margin: 16mm 0 8mm; font-size: 22pt; }
  li { margin-bottom: 2mm; }
  code { display: block; margin: 10mm 0; padding: 7mm; border: 1.5pt solid; border-radius: 4mm;
    font: 700 24pt ui-monospace, monospace; letter-spacing: 0.1em; text-align: center; }
  small { display: block; margin-bottom: 3mm; font-size: 10.5pt; }
`.trim();

/** `append` inserts a string as a text node, so a name is never parsed as markup. */
function createElement(tagName: string, ...children: (string | Node)[]): HTMLElement {
  const element = document.createElement(tagName);
  element.append(...children);
  return element;
}

function renderLetter(letter: InvitationLetter): HTMLElement {
  return createElement(
    'article',
    createElement('header', letter.sender),
    createElement('h1', letter.heading),
    ...letter.introduction.map((text) => createElement('p', text)),
    createElement('ol', ...letter.steps.map((text) => createElement('li', text))),
    createElement('code', letter.code),
    ...letter.notes.map((text) => createElement('small', text))
  );
}

/** On the web, expo-print ignores its HTML and prints the current page, so this uses a frame. */
export function printLetters(letters: InvitationLetter[]): void {
  const frame = document.createElement('iframe');
  frame.title = 'Invitation letters';
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  document.body.append(frame);

  const frameWindow = frame.contentWindow;
  if (!frameWindow) throw new Error('The print frame has no contentWindow');
  frameWindow.document.head.append(createElement('style', LETTER_STYLES));
  frameWindow.document.body.append(...letters.map(renderLetter));
  // Removing the frame inside the event would abort the print call that is still returning.
  frameWindow.addEventListener('afterprint', () => setTimeout(() => frame.remove()));
  frameWindow.print();
}
