import { useQueries, useQueryClient } from "@tanstack/react-query";

import { showError } from "@/utils/showError";

const keyOf = ({ name }) => ["permission", name];

const read = ({ name, permission }, options) =>
    permission(options).catch((error) => {
        showError(`${name} access could not be checked`)(error);
        return null;
    });

/**
 * For a list of `{ name, permission }`, returns their statuses by name, and `ask(entry, options)`,
 * which resolves to the owner's answer. They are read again on return from the system's Settings.
 */
export const usePermissions = (entries) => {
    const queryClient = useQueryClient();
    const results = useQueries({
        queries: entries.map((entry) => ({
            queryKey: keyOf(entry),
            queryFn: () => read(entry),
            gcTime: 0
        }))
    });

    const ask = async (entry, options) => {
        const status = await read(entry, { ...options, ask: true });
        queryClient.setQueryData(keyOf(entry), status);
        return status;
    };
    const statuses = entries.map(({ name }, index) => [name, results[index].data]);
    return [Object.fromEntries(statuses), ask];
};
