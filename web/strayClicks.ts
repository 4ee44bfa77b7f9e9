/**
 * Screens change at once on the web, so the second half of a double click on Save would press
 * whatever has come to lie under the pointer.
 */
export function dropStrayClicks(): void {
  let pressed: Element | null = null;
  addEventListener(
    'click',
    event => {
      const control = (event.target as Element).closest('button, [role=tab], [role=switch]');
      if (event.detail <= 1) pressed = control;
      else if (control !== pressed) event.stopPropagation();
    },
    true,
  );
}
