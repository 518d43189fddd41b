import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { LIBRARY_DIRECTORY, listFiles, readText } from './projectFiles';

registerDynamicLanguage({ kotlin, swift });

function findErrorLines(node: SgNode): number[] {
  // The parser recovers from a missing token by inserting an empty leaf.
  const isMissingToken = node.isLeaf() && node.text() === '';
  return node.kind() === 'ERROR' || isMissingToken
    ? [node.range().start.line + 1]
    : node.children().flatMap(findErrorLines);
}

it.each([
  ...listFiles('ios/Launchtally', '.swift'),
  ...listFiles('ios/LaunchtallyWidget', '.swift'),
  ...listFiles(`${LIBRARY_DIRECTORY}/ios`, '.swift'),
  ...listFiles('android/app/src', '.kt'),
  ...listFiles(`${LIBRARY_DIRECTORY}/android/src`, '.kt'),
])('%s has valid syntax', filePath => {
  const language = filePath.endsWith('.kt') ? 'kotlin' : 'swift';

  const tree = parse(language, readText(filePath));

  expect(findErrorLines(tree.root())).toEqual([]);
});
