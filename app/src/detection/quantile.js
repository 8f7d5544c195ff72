/** The value at `rank` (0 to 1) of the first `count` values, which it reorders; 0 if none. */
export const quantileOf = (values, count, rank) => {
    if (count === 0) return 0;
    const wanted = Math.floor(count * rank);
    let from = 0;
    let to = count - 1;
    // Quickselect, since a full sort is too slow without a JIT.
    while (from < to) {
        const pivot = values[wanted];
        let left = from;
        let right = to;
        while (left <= right) {
            while (values[left] < pivot) left++;
            while (values[right] > pivot) right--;
            if (left > right) break;
            const held = values[left];
            values[left++] = values[right];
            values[right--] = held;
        }
        if (right < wanted) from = left;
        if (left > wanted) to = right;
    }
    return values[wanted];
};
