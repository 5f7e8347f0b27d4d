import { useEffect, useState } from "react";

import { type ParsedQuery, parseQuery } from "./parse-query";

const DEBOUNCE_MS = 300;

interface SearchInput {
  text: string;
  status: ParsedQuery["status"];
  /** The query to search for. It follows valid text after the debounce. */
  query: string | null;
  changeText: (text: string) => void;
  /** Sets the text and skips the debounce. */
  applyText: (text: string) => void;
}

function getValidQuery(text: string): string | null {
  const { query, status } = parseQuery(text);
  return status === "valid" ? query : null;
}

export function useSearchInput(initialText: string): SearchInput {
  const [text, setText] = useState(initialText);
  const typedQuery = getValidQuery(text);
  const [query, setQuery] = useState(typedQuery);
  if (typedQuery === null && query !== null) setQuery(null);

  useEffect(() => {
    if (typedQuery === query) return;
    const timer = setTimeout(() => setQuery(typedQuery), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [query, typedQuery]);

  return {
    text,
    status: parseQuery(text).status,
    query,
    changeText: setText,
    applyText(nextText) {
      setText(nextText);
      setQuery(getValidQuery(nextText));
    },
  };
}
