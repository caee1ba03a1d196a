import {sizes} from '~theme/layout';

const CONTROL_SELECTOR = 'button, input, textarea, [tabindex="0"]';
const IGNORED_SELECTOR = [
  '[aria-hidden="true"]',
  // The browser renderer's focus trap around a modal.
  '[role="presentation"]',
  // The preview's replacement for the phone's date picker.
  '.calendar',
  // The code cells of react-native-otp-entry take no props; one labelled input covers them.
  '[data-testid="otp-input"]',
].join();

/** Runs in the page. */
const describeControls = (elements, ignoredSelector) =>
  elements
    .filter(element => element.checkVisibility() && !element.closest(ignoredSelector))
    .map(element => ({
      hasRole: element.matches('[role], button, input, textarea'),
      // Icon glyphs are private-use characters, which a screen reader cannot pronounce.
      name: (element.ariaLabel ?? element.innerText).replace(/\p{Private_Use}/gu, '').trim(),
      width: element.offsetWidth,
      height: element.offsetHeight,
    }));

/** Resolves with the controls that lack a role, a name or the minimum touch target. */
export const findInaccessibleControls = async page => {
  const controls = await page
    .locator(CONTROL_SELECTOR)
    .evaluateAll(describeControls, IGNORED_SELECTOR);
  return controls.filter(
    ({hasRole, name, width, height}) =>
      !hasRole || !name || Math.min(width, height) < sizes.touchTarget,
  );
};
