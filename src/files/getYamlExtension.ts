/** Returns the lowercase extension of `fileName` if it is a YAML extension, otherwise null. */
export function getYamlExtension(fileName: string): 'yaml' | 'yml' | null {
  const lowercaseName = fileName.toLowerCase();
  if (lowercaseName.endsWith('.yaml')) return 'yaml';
  return lowercaseName.endsWith('.yml') ? 'yml' : null;
}
