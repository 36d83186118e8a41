import { useResourceContext } from 'react-admin';

/** Returns `props.resource`, or else the name of the enclosing `<Resource>`. */
export function useResourceName(props?: { resource?: string }): string {
  const resource = useResourceContext(props);
  if (!resource) {
    throw new Error('useResourceName requires a resource prop or a ResourceContext');
  }
  return resource;
}
