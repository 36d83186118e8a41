/** What readings and weekly posts have in common. */
export interface Article {
  title: string;
  bodyMarkdown: string;
  week: number | null;
  courseIds: readonly string[];
}
