import { useEffect, useState } from 'react';
import { motion } from '@/theme';

export function useDebounced<Value>(value: Value) {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), motion.calmMs);
    return () => clearTimeout(timer);
  }, [value]);
  return settled;
}
