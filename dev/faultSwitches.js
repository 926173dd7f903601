/** The faults that the frame page and the end-to-end tests can switch on. */
export function createFaultSwitches() {
  const faults = new Map();
  return {
    /** `onChange` receives true when the fault is switched on, and false when it is switched off. */
    registerFault(id, label, onChange) {
      faults.set(id, {id, label, isOn: false, onChange});
    },
    setFault(id, isOn) {
      const fault = faults.get(id);
      if (!fault) {
        throw new RangeError(
          `id must be one of ${[...faults.keys()].join(', ')}, received ${id}`,
        );
      }
      fault.isOn = isOn;
      fault.onChange(isOn);
    },
    listFaults: () => [...faults.values()],
  };
}
