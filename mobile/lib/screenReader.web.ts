// A live region must be in the page before its text changes.
const region = document.body.appendChild(document.createElement('div'));
region.setAttribute('aria-live', 'polite');
region.dataset.testid = 'announcement';
region.style.cssText =
  'position:fixed;top:0;width:1px;height:1px;white-space:nowrap;clip-path:inset(50%);contain:strict';
const words = region.appendChild(new Text());

export function announce(text: string): void {
  words.data = text;
}
