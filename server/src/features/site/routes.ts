import { CONSOLE_DIRECTORY, PUBLIC_DIRECTORY } from '../../paths';
import { createNotFoundError } from '../../platform/http/errorHandler';
import type { Server } from '../../platform/server';

/** Serves the built console and the public pages' assets. None of these files holds any data. */
export function registerSiteRoutes({ http }: Server): void {
  const options = { config: { access: 'open' } } as const;

  http.get('/', options, (_request, reply) => reply.redirect('/admin/'));
  http.get('/admin', options, (_request, reply) => reply.redirect('/admin/'));

  http.get<{ Params: { '*': string } }>('/admin/*', options, (request, reply) => {
    const filePath = request.params['*'];
    if (filePath.startsWith('api/')) {
      throw createNotFoundError();
    }
    // Vite puts a content hash in the name of every file under assets/.
    const isImmutable = filePath.startsWith('assets/');
    return reply
      .header('cache-control', isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache')
      .sendFile(filePath.includes('.') ? filePath : 'index.html', CONSOLE_DIRECTORY);
  });

  http.get<{ Params: { name: string } }>('/public/:name', options, (request, reply) =>
    reply.header('cache-control', 'no-cache').sendFile(request.params.name, PUBLIC_DIRECTORY),
  );
}
