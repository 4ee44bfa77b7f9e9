/** A PNG of some lines in the app's own font; without any, of a landscape with grain. */
export async function drawPng(page, lines = [], quarterTurns = 0) {
  const address = await page.evaluate(
    async ([texts, turns]) => {
      await document.fonts.load('32px "Noto Sans KR"');
      const canvas = Object.assign(document.createElement('canvas'), { width: 1000, height: 1000 });
      const pen = canvas.getContext('2d');
      let seed = 1;
      const below = limit => (seed = (seed * 48_271) % 0x7fffffff) % limit;
      for (let dab = 0; texts.length === 0 && dab < 6000; dab++) {
        const y = below(600);
        pen.fillStyle = `hsl(${200 - y / 5} 50% ${20 + below(60)}%)`;
        pen.fillRect(below(1000), y, 4 + below(30), 4 + below(30));
      }
      pen.translate(500, 500);
      pen.rotate((turns * Math.PI) / 2);
      pen.translate(-500, -500);
      pen.font = '32px "Noto Sans KR"';
      texts.forEach((text, line) => pen.fillText(text, 50, 90 + line * 60));
      return canvas.toDataURL();
    },
    [lines, quarterTurns],
  );
  return Buffer.from(address.split(',')[1], 'base64');
}
