import { MAX_RUNNER_UP_COUNT } from './receiptProposal';

export type Candidate<Value> = { value: Value; score: number };

/** `proposed` is null when no candidate has enough evidence. */
export type Selection<Value> = { proposed: Value | null; runnerUps: Value[] };

/** Proposes the best candidate if it reaches `minScore`. Of equal scores, the earlier candidate wins. */
export function selectCandidate<Value>(candidates: Candidate<Value>[], minScore: number): Selection<Value> {
  const ranking = [...candidates].sort((first, second) => second.score - first.score);
  const proposed = ranking[0] && ranking[0].score >= minScore ? ranking[0].value : null;
  const otherValues = new Set(ranking.map(({ value }) => value).filter((value) => value !== proposed));
  return { proposed, runnerUps: [...otherValues].slice(0, MAX_RUNNER_UP_COUNT) };
}

/** Adds the weights of the evidence that is present. */
export function sumWeights<Name extends string>(
  weights: Record<Name, number>,
  evidence: Record<Name, boolean>,
): number {
  return (Object.keys(weights) as Name[]).reduce((sum, name) => sum + (evidence[name] ? weights[name] : 0), 0);
}
