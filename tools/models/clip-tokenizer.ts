const MERGE_COUNT = 48_894;
const BYTE_SYMBOL_COUNT = 256;
const END_OF_WORD = '</w>';
const FIRST_PRINTABLE_CODE = '!'.charCodeAt(0);
const WORD_PATTERN = /'s|'t|'re|'ve|'m|'ll|'d|[a-z]+|\d|[^\sa-z\d]+/g;

/**
 * CLIP's byte-pair tokenizer, for printable ASCII. Token ids are, in order: the byte symbols
 * (starting at `!`), the same symbols at the end of a word, the merges, start-of-text, end-of-text.
 */
export class ClipTokenizer {
  private readonly mergeRanks = new Map<string, number>();
  private readonly mergedTokenIds = new Map<string, number>();
  private readonly startTokenId: number;

  /** `mergeList` has a header line, then one pair of symbols per line in order of priority. */
  constructor(mergeList: string) {
    const merges = mergeList.split('\n').slice(1, 1 + MERGE_COUNT);
    merges.forEach((merge, rank) => {
      this.mergeRanks.set(merge, rank);
      this.mergedTokenIds.set(merge.replace(' ', ''), 2 * BYTE_SYMBOL_COUNT + rank);
    });
    this.startTokenId = 2 * BYTE_SYMBOL_COUNT + merges.length;
  }

  encodeText(text: string): number[] {
    if (!/^[ -~]*$/.test(text)) {
      throw new Error(`text must be printable ASCII, received "${text}"`);
    }
    const words = text.toLowerCase().match(WORD_PATTERN) ?? [];
    const tokenIds = words
      .flatMap((word) => this.splitWord(word))
      .map((symbol) => this.getTokenId(symbol));
    return [this.startTokenId, ...tokenIds, this.startTokenId + 1];
  }

  private splitWord(word: string): string[] {
    const symbols = [...word.slice(0, -1), word.slice(-1) + END_OF_WORD];
    while (symbols.length > 1) {
      const ranks = symbols
        .slice(1)
        .map((symbol, index) => this.mergeRanks.get(`${symbols[index]} ${symbol}`) ?? Infinity);
      const bestRank = Math.min(...ranks);
      if (bestRank === Infinity) break;
      const pairIndex = ranks.indexOf(bestRank);
      symbols.splice(pairIndex, 2, symbols.slice(pairIndex, pairIndex + 2).join(''));
    }
    return symbols;
  }

  private getTokenId(symbol: string): number {
    const byteTokenId =
      symbol.charCodeAt(0) -
      FIRST_PRINTABLE_CODE +
      (symbol.endsWith(END_OF_WORD) ? BYTE_SYMBOL_COUNT : 0);
    return this.mergedTokenIds.get(symbol) ?? byteTokenId;
  }
}
