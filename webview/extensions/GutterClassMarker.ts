import { GutterMarker } from '@codemirror/view';

/** Adds a class to a line's gutter element, without creating a DOM node. */
export class GutterClassMarker extends GutterMarker {
  constructor(className: string) {
    super();
    this.elementClass = className;
  }
}
