export interface Feature {
  name: string;
  weight: number;
}

interface IndexEntry {
  /** The number of examples that have the feature. */
  frequency: number;
  /** The feature's weight in the centroid of each class that has it, in class order. */
  postings: { classIndex: number; weight: number }[];
}

/** One non-zero component of a sparse vector. */
interface Component {
  entry: IndexEntry;
  weight: number;
}

/** A nearest-centroid classifier over TF-IDF vectors, stored as an inverted index. */
export class Classifier {
  private readonly entries = new Map<string, IndexEntry>();
  private readonly exampleCount: number;
  private readonly totalWeights: number[];

  constructor(examplesByClass: Feature[][][]) {
    this.exampleCount = examplesByClass.flat().length;
    this.totalWeights = examplesByClass.map(() => 0);
    // IDF needs the frequencies of all examples before the first centroid is summed.
    const vectorsByClass = examplesByClass.map((examples) =>
      examples.map((features) => features.map((feature) => this.countFeature(feature))),
    );
    vectorsByClass.forEach((vectors, classIndex) => {
      vectors.forEach((vector) => this.addToCentroid(classIndex, vector));
    });
  }

  /**
   * Returns the cosine similarity of `features` to each class, in the order of `examplesByClass`.
   * It uses the square roots of a centroid's weights, so that the most frequent feature of a class
   * does not outweigh its rarer ones. Features that no example has are ignored.
   */
  scoreClasses(features: Feature[]): number[] {
    const vector = features.flatMap(({ name, weight }) => {
      const entry = this.entries.get(name);
      return entry ? { entry, weight } : [];
    });
    this.applyIdfAndNormalize(vector);
    const scores = this.totalWeights.map(() => 0);
    for (const component of vector) {
      for (const { classIndex, weight } of component.entry.postings) {
        scores[classIndex] += component.weight * Math.sqrt(weight / this.totalWeights[classIndex]);
      }
    }
    return scores;
  }

  private countFeature({ name, weight }: Feature): Component {
    let entry = this.entries.get(name);
    if (!entry) {
      entry = { frequency: 0, postings: [] };
      this.entries.set(name, entry);
    }
    entry.frequency++;
    return { entry, weight };
  }

  private applyIdfAndNormalize(vector: Component[]): void {
    let squaredNorm = 0;
    vector.forEach((component) => {
      component.weight *= Math.log((this.exampleCount + 1) / (component.entry.frequency + 1));
      squaredNorm += component.weight * component.weight;
    });
    const norm = Math.sqrt(squaredNorm);
    vector.forEach((component) => {
      component.weight /= norm;
    });
  }

  private addToCentroid(classIndex: number, vector: Component[]): void {
    this.applyIdfAndNormalize(vector);
    vector.forEach(({ entry: { postings }, weight }) => {
      const lastPosting = postings.at(-1);
      if (lastPosting?.classIndex === classIndex) lastPosting.weight += weight;
      else postings.push({ classIndex, weight });
      this.totalWeights[classIndex] += weight;
    });
  }
}
