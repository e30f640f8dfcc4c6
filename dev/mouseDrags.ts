const DRAG_THRESHOLD_PIXELS = 10;

/** A mouse drag ends in a click, which would press a swiped row. A phone cancels that press. */
export function suppressClicksAfterDrags(): void {
  let pressX = 0;
  addEventListener("pointerdown", (event) => (pressX = event.clientX), { capture: true });
  addEventListener(
    "click",
    (event) => {
      const isDrag =
        event.pointerType === "mouse" && Math.abs(event.clientX - pressX) > DRAG_THRESHOLD_PIXELS;
      if (isDrag) event.stopPropagation();
    },
    { capture: true },
  );
}
