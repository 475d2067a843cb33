import { queryOutline } from '../../src/outline/queryOutline';

export function runQuery(text, overrides = {}) {
  return queryOutline(text, {
    filter: '',
    caretLine: 1,
    toggledIds: [],
    firstIndex: 0,
    maxRowCount: 100,
    ...overrides,
  });
}

export function createManifest(kind, name) {
  return `kind: ${kind}
metadata:
  name: ${name}
spec:
  containers:
    - name: ${name}
      imagePullPolicy: Always
      image: "shop:2.4.1"
    - name: proxy
      image: nginx
`;
}
