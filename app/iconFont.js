// The whole MaterialCommunityIcons font weighs as much as the rest of the web app. This cuts it down to
// the icons that the source names, each time Metro or Jest starts.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const VENDOR = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const GLYPHS = require(`${VENDOR}/glyphmaps/MaterialCommunityIcons.json`);
const WHOLE_FONT = require.resolve(`${VENDOR}/Fonts/MaterialCommunityIcons.ttf`);

const SOURCES = [path.join(__dirname, 'src'), path.join(__dirname, '..', 'rules')];
const OUTPUT = path.join(__dirname, 'assets', 'generated');
const FONT = path.join(OUTPUT, 'icons.ttf');
const NAMES = path.join(OUTPUT, 'glyphs.json');

const sourceFiles = () =>
  SOURCES.flatMap((folder) =>
    fs.readdirSync(folder, { recursive: true }).map((file) => path.join(folder, file)),
  ).filter((file) => file.endsWith('.js'));

const isIcon = (name) => Object.hasOwn(GLYPHS, name);

// Any quoted word counts, so a name is found wherever it is written. A chance match costs 100 bytes.
function glyphsInUse() {
  const quoted = sourceFiles().flatMap(
    (file) => fs.readFileSync(file, 'utf8').match(/(?<=['"])[a-z\d-]+(?=['"])/g) ?? [],
  );
  const names = quoted.filter(isIcon).sort();
  return Object.fromEntries(names.map((name) => [name, GLYPHS[name]]));
}

async function writeIconFont() {
  const subsetFont = require('subset-font');
  const glyphs = glyphsInUse();
  const font = await subsetFont(fs.readFileSync(WHOLE_FONT), String.fromCodePoint(...Object.values(glyphs)));
  fs.mkdirSync(OUTPUT, { recursive: true });
  fs.writeFileSync(FONT, font);
  fs.writeFileSync(NAMES, JSON.stringify(glyphs));
}

/** Brings the font up to date. Config files cannot wait for a promise, so a child process does the work. */
function makeIconFont() {
  const current = fs.existsSync(NAMES) && fs.readFileSync(NAMES, 'utf8') === JSON.stringify(glyphsInUse());
  if (!current) execFileSync(process.execPath, [__filename], { stdio: 'inherit' });
}

if (require.main === module) writeIconFont();

module.exports = { isIcon, makeIconFont, sourceFiles };
