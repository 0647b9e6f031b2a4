import { useEffect, useState } from 'react';
import { useServices } from '../../services/ServicesContext';

/** The URI of a stored file, or undefined while it resolves and when there is no `path`. */
export function useFileUri(path) {
  const { pendingFiles } = useServices();
  const [resolved, setResolved] = useState(null);

  useEffect(() => {
    if (path) pendingFiles.getFileUri(path).then((uri) => setResolved({ path, uri }));
  }, [path, pendingFiles]);

  return resolved && resolved.path === path ? resolved.uri : undefined;
}
