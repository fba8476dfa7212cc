export const comparison = {
  title: "Before and after",
  opening: "Opening both versions…",
  drawing: "Drawing the page…",
  unchanged: "Every page looks exactly as it does in the original.",
  locked:
    "The comparison needs this file’s password, which is forgotten when the app closes. Go back, and use “Open preview” to see the copy.",
  sides: { original: "Original", copy: "Copy" },
  pageOf: {
    original: (page: string) => `Page ${page} of the original`,
    copy: (page: string) => `Page ${page} of the copy`,
  },
  page: "Page",
  pageNumber: "Page number",
  of: (pageCount: string) => `of ${pageCount}`,
  previous: "Previous page",
  next: "Next page",
  arrows: "The page. Arrow keys move it once it is zoomed in.",
  zoomIn: "Zoom in",
  zoomOut: "Zoom out",
};
