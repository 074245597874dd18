import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

import { formatCount } from "@dailies/rules/text";

import { useClient } from "../context";
import { readData } from "../http/read-data";
import type { Grid } from "./grid";
import type { ShowResults } from "./results";

export function useReleases(shootId: string, { openPencils }: Grid, showResults: ShowResults) {
  const { http } = useClient();
  const [storedIds, setPencilIds] = useState<string[]>([]);
  const openIds = openPencils.map((pencil) => pencil.id);
  const pencilIds = openIds.filter((id) => storedIds.includes(id));
  const label = `Release ${formatCount(pencilIds.length, "pencil")}`;

  const send = useMutation({
    mutationFn: () =>
      readData(
        http.POST("/shoots/{id}/pencils/release", {
          params: { path: { id: shootId } },
          body: { pencilIds },
        }),
      ),
    onSuccess({ results }) {
      setPencilIds([]);
      showResults(results);
    },
  });

  return {
    pencilIds,
    setSelected: (id: string, isSelected: boolean) =>
      setPencilIds(isSelected ? [...pencilIds, id] : pencilIds.filter((other) => other !== id)),
    isAllSelected: pencilIds.length > 0 && pencilIds.length === openIds.length,
    setAllSelected: (isSelected: boolean) => setPencilIds(isSelected ? openIds : []),
    send,
    label,
    confirmation: {
      title: `${label}?`,
      description: "Each person will be told that you no longer need these days.",
      confirmLabel: "Release",
    },
  };
}
