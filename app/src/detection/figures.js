import { MODEL } from "../config.js";
import { blockGrid, withNeighbours } from "./blocks.js";

/** The blocks that a box touches. */
const blocksIn = ([left, top, right, bottom], upright) => {
    const { columns, rows } = blockGrid(upright);
    const span = (from, to, count) => {
        const first = Math.max(0, Math.floor(from * count));
        const length = Math.min(count, Math.ceil(to * count)) - first;
        return Array.from({ length }, (_, n) => first + n);
    };
    return span(top, bottom, rows).flatMap((row) =>
        span(left, right, columns).map((column) => row * columns + column)
    );
};

/**
 * Who moves in a picture: `{ label, score }`, with a null label for nobody. `figures` are the
 * model's `{ label, score, box }`, and the moment's `blocks` say what moved. A figure that stands
 * still, such as a poster, counts for nothing, even with a pet walking past it.
 */
export const findMover = (figures, { blocks, upright }) => {
    const moved = new Set(blocks);
    const clearestMoving = (label) =>
        figures
            .filter(
                (figure) =>
                    figure.label === label && figure.score >= MODEL.leastScore[label]
            )
            .sort((a, b) => b.score - a.score)
            .map(({ score, box }) => ({ score, covered: blocksIn(box, upright) }))
            .find(
                ({ covered }) =>
                    covered.filter((block) => moved.has(block)).length >=
                    Math.max(1, MODEL.leastMovedPart * covered.length)
            );

    const pet = clearestMoving("pet");
    // The blocks around a pet hold the trail of its movement.
    const isByPet = withNeighbours(pet?.covered ?? [], upright);
    blocks.filter((block) => isByPet[block]).forEach((block) => moved.delete(block));
    const person = clearestMoving("person");
    if (person) return { label: "person", score: person.score };
    return pet ? { label: "pet", score: pet.score } : { label: null, score: 0 };
};
