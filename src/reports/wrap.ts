/** Breaks at spaces and line ends, and inside a word only when it is wider than a line. */
export const wrapText = (text: string, room: number, widthOf: (text: string) => number): string[] =>
  text.split('\n').flatMap(paragraph => {
    const lines: string[] = [];
    let line = '';
    let used = 0;
    const add = (piece: string): void => {
      if (line && used + widthOf(piece.replace(/ +$/, '')) > room) {
        lines.push(line);
        line = '';
        used = 0;
      }
      line += piece;
      used += widthOf(piece);
    };
    for (const word of paragraph.match(/[^ ]+ *| +/g) ?? []) {
      (widthOf(word.replace(/ +$/, '')) > room ? Array.from(word) : [word]).forEach(add);
    }
    return [...lines, line].map(full => full.replace(/ +$/, ''));
  });
