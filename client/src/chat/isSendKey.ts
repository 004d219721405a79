/** Safari ends a composition before its keydown event, which only this key code then identifies. */
const IME_KEY_CODE = 229;

/** Enter sends, except with Shift or while it confirms an input method's candidate. */
export function isSendKey(event: {
  key: string;
  shiftKey?: boolean;
  isComposing?: boolean;
  keyCode?: number;
}): boolean {
  const isComposing = event.isComposing || event.keyCode === IME_KEY_CODE;
  return event.key === 'Enter' && !event.shiftKey && !isComposing;
}
