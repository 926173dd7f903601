/** Returns the text of report HTML, with one space between elements. Entities stay encoded. */
export function getHtmlText(html) {
  return html
    .replace(/<head>.*<\/head>|<wbr>/gs, '')
    .replace(/(<[^>]*>|\s)+/g, ' ')
    .trim();
}

/** Returns `{text, isCircled}` for each take row of report HTML. */
export function getTakeRows(html) {
  return [...html.matchAll(/<tr class="take([^"]*)".*?<\/tr>/gs)].map(
    ([rowHtml, classNames]) => ({
      text: getHtmlText(rowHtml),
      isCircled: classNames.includes('circled'),
    }),
  );
}
