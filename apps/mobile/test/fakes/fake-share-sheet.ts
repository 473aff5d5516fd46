import type { SharedContent, ShareSheet } from '../../src/platform/share-sheet';

export class FakeShareSheet implements ShareSheet {
  readonly sharedContents: SharedContent[] = [];

  async shareContent(content: SharedContent) {
    this.sharedContents.push(content);
  }
}
