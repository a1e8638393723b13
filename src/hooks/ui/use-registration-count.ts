import { useState } from 'react';

/** Adds a registration and returns the function that removes it. */
export type Register = () => () => void;

export function useRegistrationCount(): [registrationCount: number, register: Register] {
  const [registrationCount, setRegistrationCount] = useState(0);

  function addRegistration(): () => void {
    setRegistrationCount((count) => count + 1);
    return () => setRegistrationCount((count) => count - 1);
  }

  return [registrationCount, addRegistration];
}
