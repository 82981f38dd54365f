/** A phone or tablet moves its own focus with the arrow keys. */
export const useWorklistKeys: (worklistId: string, recordId: string) => void = () => undefined;
