// These functions run in the page, through `page.evaluate`.

export const waitForPaint = async () => {
  await new Promise(requestAnimationFrame);
  // `decode` rejects for an image that is removed meanwhile.
  await Promise.allSettled([...document.images].map(image => image.decode()));
  await new Promise(requestAnimationFrame);
};

export const scrollToTop = () => {
  for (const element of document.elementsFromPoint(innerWidth / 2, innerHeight / 2)) {
    element.scrollTop = 0;
  }
};

/** Scrolls the view at the centre of the screen. Returns false if only padding was left to show. */
export const scrollOnePage = () => {
  const overlapHeight = 24;
  const scrollView = document
    .elementsFromPoint(innerWidth / 2, innerHeight / 2)
    .find(element => getComputedStyle(element).overflowY === 'auto');
  const previousOffset = scrollView.scrollTop;
  scrollView.scrollTop += scrollView.clientHeight - overlapHeight;
  return scrollView.scrollTop - previousOffset > overlapHeight;
};
