const STYLES = `
  body {margin: 0}
  main {display: flex; gap: 20px; width: max-content; padding: 20px; background: #dce3ec}
  figure {margin: 0}
  img {display: block; border-radius: 28px}
  figcaption {padding-top: 8px; text-align: center; font: 600 16px sans-serif; color: #0f2a44}
`;

const renderFigure = ({image, label}, scale) => `
  <figure>
    <img srcset="data:image/png;base64,${image.toString('base64')} ${scale}x">
    ${label ? `<figcaption>${label}</figcaption>` : ''}
  </figure>
`;

/**
 * Writes `screens` side by side to `outputPath`. They have the device scale factor of `page`.
 *
 * @param {{image: Buffer, label?: string}[]} screens
 */
export const renderPhoneRow = async (page, screens, outputPath) => {
  const scale = await page.evaluate(() => devicePixelRatio);
  const figures = screens.map(screen => renderFigure(screen, scale));
  await page.setContent(`<style>${STYLES}</style><main>${figures.join('')}</main>`);
  await page.locator('main').screenshot({path: outputPath});
};
