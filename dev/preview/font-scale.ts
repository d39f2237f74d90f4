import { Dimensions, type TextProps } from 'react-native';

const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span, input, textarea';
const SHRINK_STEP = 0.05;

interface Fiber {
  type: { displayName?: string } | null;
  memoizedProps: TextProps;
  return: Fiber | null;
}

/** react-native-web drops the scaling props, so they are read from React's tree. */
function findTextProps(element: HTMLElement): TextProps {
  let fiber: Fiber | null = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber'),
  )?.[1];
  while (fiber && fiber.type?.displayName !== 'Text') {
    fiber = fiber.return;
  }
  return fiber?.memoizedProps ?? {};
}

function scaleTexts(fontScale: number): void {
  const texts = [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)]
    .filter(element => !element.dataset.isScaled)
    .map(element => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight, props: findTextProps(element) };
    });
  for (const { element, fontSize, lineHeight, props } of texts) {
    let scale =
      props.allowFontScaling === false
        ? 1
        : Math.min(fontScale, props.maxFontSizeMultiplier ?? fontScale);
    element.dataset.isScaled = 'true';
    do {
      element.style.fontSize = `calc(${fontSize} * ${scale})`;
      element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
      scale -= SHRINK_STEP;
    } while (
      props.adjustsFontSizeToFit &&
      element.scrollWidth > element.clientWidth
    );
  }
}

/** Stands in for the phone's font size setting, which react-native-web lacks. */
export function simulateFontScale(fontScale: number): void {
  function reportFontScale(): void {
    Dimensions.get('window').fontScale = fontScale;
  }
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);
  new MutationObserver(() => scaleTexts(fontScale)).observe(document.body, {
    childList: true,
    subtree: true,
  });
}
