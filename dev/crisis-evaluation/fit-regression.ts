import {
  INTERCEPT_TERM,
  calculateScore,
  type Features,
  type TermWeights,
} from '../../domain/src/crisis/score-text';

const MIN_MESSAGE_COUNT = 5;
const WEIGHT_STEP = 0.2;
const EPOCH_COUNT = 100;
const LEARNING_RATE = 0.5;
/** The L1 penalty removes weak terms, and the L2 penalty spreads weight over related terms. */
const L1_PENALTY = 0.4;
const L2_PENALTY = 1;

export interface Example {
  features: Features;
  isCrisis: boolean;
}

function listFrequentTerms(examples: Example[]): string[] {
  const messageCounts = new Map<string, number>();
  for (const term of examples.flatMap(({ features }) => features.terms)) {
    messageCounts.set(term, (messageCounts.get(term) ?? 0) + 1);
  }
  return [...messageCounts].filter(([, count]) => count >= MIN_MESSAGE_COUNT).map(([term]) => term);
}

/** Returns the gradient of the log loss by term. */
function calculateGradients(examples: Example[], weights: TermWeights): TermWeights {
  const gradients: TermWeights = new Map();
  function addGradient(term: string, gradient: number): void {
    gradients.set(term, (gradients.get(term) ?? 0) + gradient);
  }
  for (const { features, isCrisis } of examples) {
    const error = 1 / (1 + Math.exp(-calculateScore(features, weights))) - Number(isCrisis);
    addGradient(INTERCEPT_TERM, error);
    for (const term of features.terms) addGradient(term, error * features.scale);
  }
  return gradients;
}

/** Fits an elastic-net logistic regression by proximal AdaGrad. The result is deterministic. */
export function fitRegression(allExamples: Example[]): TermWeights {
  const examples = allExamples.filter(({ features }) => features.hasRiskTopic);
  const weights: TermWeights = new Map(
    [INTERCEPT_TERM, ...listFrequentTerms(examples)].map((term) => [term, 0])
  );
  const squaredGradientSums = new Map<string, number>();
  for (let epoch = 0; epoch < EPOCH_COUNT; epoch++) {
    const gradients = calculateGradients(examples, weights);
    for (const [term, weight] of weights) {
      const gradient = (gradients.get(term) ?? 0) + L2_PENALTY * weight;
      const squaredGradientSum = (squaredGradientSums.get(term) ?? 1) + gradient ** 2;
      squaredGradientSums.set(term, squaredGradientSum);
      const stepSize = LEARNING_RATE / Math.sqrt(squaredGradientSum);
      const nextWeight = weight - stepSize * gradient;
      const magnitude = Math.max(0, Math.abs(nextWeight) - stepSize * L1_PENALTY);
      weights.set(term, Math.sign(nextWeight) * magnitude);
    }
  }
  return new Map(
    [...weights].map(([term, weight]) => [term, Math.round(weight / WEIGHT_STEP) * WEIGHT_STEP])
  );
}
