export const WIDE_WINDOW_WIDTH = 900;
export const PANEL_WIDTH = 440;

// In a wide window the body is the phone. Its transform keeps the app's modals, which are fixed, inside it.
const PAGE_STYLES = `
input, textarea { outline: none; }
* { scrollbar-width: none; }
@media (min-width: ${WIDE_WINDOW_WIDTH}px) {
  html { display: flex; align-items: center; justify-content: center; background: #8b9499; }
  body {
    width: 390px; height: min(844px, 100vh - 32px); margin-right: ${PANEL_WIDTH + 24}px;
    overflow: visible; transform: translateZ(0); box-shadow: 0 0 0 8px #0b1216; border-radius: 2px;
  }
}`;

export function applyPageStyles(): void {
  const element = document.createElement("style");
  element.textContent = PAGE_STYLES;
  document.head.append(element);
}
