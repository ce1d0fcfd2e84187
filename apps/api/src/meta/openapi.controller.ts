import { Controller, Inject } from '@nestjs/common';
import { DiscoveryService } from '@nestjs/core';
import { z } from 'zod';
import { Route, routeSpecOf, type RouteSpec } from '../http/route';
import { openApiDocument } from './openapi';

@Controller()
export class OpenApiController {
  private document?: object;

  constructor(@Inject(DiscoveryService) private readonly discovery: DiscoveryService) {}

  @Route('GET /openapi.json', { summary: 'This document', access: 'anyone', reply: z.looseObject({}) })
  describeApi(): object {
    return (this.document ??= openApiDocument(this.findRoutes()));
  }

  private findRoutes(): Map<string, RouteSpec> {
    const routes = new Map<string, RouteSpec>();
    for (const { instance } of this.discovery.getControllers()) {
      const methods = Object.getPrototypeOf(instance) as Record<string, object>;
      for (const name of Object.getOwnPropertyNames(methods)) {
        const route = routeSpecOf(methods[name] ?? {});
        if (route) routes.set(name, route);
      }
    }
    return routes;
  }
}
