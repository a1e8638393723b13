/** One measured figure and its answerStatus. `target` and `tolerance` are display text. */
export type Check = {
  name: string;
  value: number;
  target: string;
  tolerance: string;
  isMet: boolean;
};

export function checkWithin(name: string, value: number, target: number, tolerance: number): Check {
  const isMet = Math.abs(value - target) <= tolerance;
  return { name, value, target: `${target}`, tolerance: `±${tolerance}`, isMet };
}

export function checkWithinPercent(
  name: string,
  value: number,
  target: number,
  percent: number,
): Check {
  return {
    ...checkWithin(name, value, target, (target * percent) / 100),
    tolerance: `±${percent}%`,
  };
}

export function checkAtMost(name: string, value: number, limit: number): Check {
  return { name, value, target: `≤ ${limit}`, tolerance: '', isMet: value <= limit };
}

export function checkAtLeast(name: string, value: number, limit: number): Check {
  return { name, value, target: `≥ ${limit}`, tolerance: '', isMet: value >= limit };
}

/** A rate may differ by a factor of two or, as rare events need, by 0.3 per second. */
export function checkRate(name: string, value: number, target: number): Check {
  const isMet = (value >= target / 2 && value <= target * 2) || Math.abs(value - target) <= 0.3;
  return { name, value, target: `${target}`, tolerance: '×/÷2 or ±0.3', isMet };
}
