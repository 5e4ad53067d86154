// Each function runs in the page, and breaks the browser API behind one of the preview's services.

export function failStorageReads() {
  const { getItem } = Storage.prototype;
  Storage.prototype.getItem = function (key) {
    if (key.startsWith("twotide/")) throw new Error(`Cannot read ${key}`);
    return getItem.call(this, key);
  };
}

/** AsyncStorage resolves a write with the result of `setItem`, so the write stays pending. */
export function stallStorageWrites() {
  Storage.prototype.setItem = () => new Promise(() => undefined);
}

export function failFileSharing() {
  URL.createObjectURL = () => {
    throw new Error("Cannot create an object URL");
  };
}

export function failDateFormatting() {
  Object.defineProperty(Intl.DateTimeFormat.prototype, "format", {
    value: () => {
      throw new Error("Cannot format a date");
    },
  });
}
