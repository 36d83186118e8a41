/** One generated file of the library pack. */
export interface RenderJob {
  /** Relative to the pack's root, with forward slashes. Also the manifest key. */
  outputName: string;
  /** The source and settings that determine the output, as a JSON-serializable value. */
  inputs: unknown;
  /** Writes the output into `temporaryDirectory`. Rejects if the output fails validation. */
  renderOutput: (temporaryDirectory: string) => Promise<RenderResult>;
}

export interface RenderResult {
  filePath: string;
  summary: string;
}
