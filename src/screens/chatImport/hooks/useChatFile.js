import { useCallback, useEffect, useRef, useState } from "react";

import { useServices } from "../../../context/ServicesContext";
import { readChatFile } from "../readChatFile";

// Android delivers a lone text file without its content, and the user must be told to pick it.
const requireFile = (file) =>
  file ?? Promise.reject(new Error("take shared file: the share holds no file"));

/** `status` is "idle", "parsing" with `progress`, "ready" with `chats`, or "failed" with `errorCode`. */
export const useChatFile = (sharedAt) => {
  const { chatFiles } = useServices();
  const [state, setState] = useState({ status: "idle" });
  const activeParse = useRef(null);

  const loadFile = useCallback((filePromise) => {
    activeParse.current?.abort();
    activeParse.current = new AbortController();
    const { signal } = activeParse.current;
    const onProgress = (progress) => setState({ status: "parsing", progress });

    const parseFile = async (file) => {
      if (!file) return;
      onProgress(0);
      setState({ status: "ready", chats: await readChatFile(file, { signal, onProgress }) });
    };
    filePromise
      .then(parseFile)
      .catch((error) => !signal.aborted && setState({ status: "failed", errorCode: error.code }));
  }, []);

  useEffect(() => {
    if (sharedAt) loadFile(chatFiles.takeSharedFile().then(requireFile));
    return () => activeParse.current?.abort();
  }, [sharedAt, chatFiles, loadFile]);

  return { ...state, pickFile: () => loadFile(chatFiles.pickFile()) };
};
