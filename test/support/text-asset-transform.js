/** Jest transform: a `.txt` import evaluates to its path, which the `readTextAsset` mock reads. */
module.exports = {
  process: (source, filePath) => ({ code: `module.exports = ${JSON.stringify(filePath)};` }),
};
