import { useEffect, useRef, useState } from "react";

import { MINUTE_MS } from "@dailies/rules/dates";

import { useClient } from "../context";
import { createUploadFetch } from "./upload-fetch";

const UPLOAD_TIMEOUT_MS = 5 * MINUTE_MS;

export function describeUploadProgress(percent: number): string {
  return percent < 100 ? `Uploading… ${percent}%` : "Checking the file…";
}

/** Usage: `http.PUT(path, { body, ...upload.createOptions() })`. Unmounting aborts the upload. */
export function useUpload() {
  const { wrapFetch } = useClient();
  const [percent, setPercent] = useState(0);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  /** Returns the options that make one `http` call send its body as multipart data. */
  function createOptions() {
    const formData = new FormData();
    controllerRef.current = new AbortController();
    setPercent(0);
    return {
      signal: controllerRef.current.signal,
      timeoutMs: UPLOAD_TIMEOUT_MS,
      fetch: wrapFetch(createUploadFetch(formData, setPercent)),
      bodySerializer(body: object = {}) {
        for (const [name, value] of Object.entries(body)) {
          if (value !== null && value !== undefined) formData.append(name, value);
        }
        return formData;
      },
    };
  }

  return { percent, createOptions };
}
