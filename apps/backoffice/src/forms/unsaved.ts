import { useEffect } from 'react';

const unsavedForms = new Set<string>();

export function useUnsavedMark(formId: string, unsaved: boolean): void {
  useEffect(() => {
    if (unsaved) unsavedForms.add(formId);
    return () => void unsavedForms.delete(formId);
  }, [formId, unsaved]);
}

export function hasUnsavedText(): boolean {
  return unsavedForms.size > 0;
}
