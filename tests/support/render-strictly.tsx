import { render } from "@testing-library/react-native";
import { Profiler } from "react";

let commitCount = 0;

/** The number of React commits since the last renderStrictly. */
export function getCommitCount() {
  return commitCount;
}

function assertTextPlacement(node) {
  if (node.type === "Text") return;
  for (const child of node.children ?? []) {
    if (typeof child === "string")
      throw new Error(`text "${child}" is outside <Text>, in <${node.type}>`);
    assertTextPlacement(child);
  }
}

/** Fails on text outside <Text> in any commit, which a phone reports as an error. */
export function renderStrictly(element) {
  let result;
  const checkTree = () =>
    assertTextPlacement({ children: [result?.toJSON() ?? []].flat() });

  function handleCommit() {
    commitCount += 1;
    checkTree();
  }

  commitCount = 0;
  result = render(element, {
    wrapper: ({ children }) => (
      <Profiler id="root" onRender={handleCommit}>
        {children}
      </Profiler>
    ),
  });
  checkTree();
  return result;
}
