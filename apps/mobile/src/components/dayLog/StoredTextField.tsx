import type { ChangedFields } from "@twotide/domain";
import {
  type ComponentProps,
  type ReactNode,
  useId,
  useLayoutEffect,
  useRef,
  useState,
} from "react";

import { TextField } from "../common/TextField";
import type { SectionProps } from "./useDayLogEditor";

type StoredTextFieldProps = ComponentProps<typeof TextField> &
  SectionProps & { storedText: string; getChangedFields: (text: string) => ChangedFields };

/** Saves as the user types, and reloads when a pull or another control changes `storedText`. */
export function StoredTextField({
  editor,
  storedText,
  getChangedFields,
  ...fieldProps
}: StoredTextFieldProps): ReactNode {
  const fieldId = useId();
  const expectedTextRef = useRef(storedText);
  const [reloadCount, setReloadCount] = useState(0);

  useLayoutEffect(() => {
    if (storedText === expectedTextRef.current) return;
    expectedTextRef.current = storedText;
    setReloadCount((count) => count + 1);
  }, [storedText]);

  function saveText(text: string): void {
    editor.saveText(fieldId, () => {
      expectedTextRef.current = text;
      return getChangedFields(text);
    });
  }

  return (
    <TextField
      key={reloadCount}
      defaultValue={storedText}
      onChangeText={saveText}
      {...fieldProps}
    />
  );
}
