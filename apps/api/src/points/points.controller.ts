import type { Readable } from 'node:stream';
import {
  pointsReplySchema,
  pointsRequestSchema,
  pointTimesSchema,
  routeSchema,
  type LocationPoint,
  type PointsReply,
} from '@earthworks/shared';
import { Controller, Inject, Res } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { Caller, type Member } from '../auth/caller';
import { jsonReply } from '../http/json-reply';
import { Input, PathId, Route } from '../http/route';
import { PointsService } from './points.service';

@Controller()
export class PointsController {
  constructor(@Inject(PointsService) private readonly points: PointsService) {}

  @Route('POST /points', {
    summary: 'Add location points to the caller’s own shifts',
    access: 'worker',
    input: pointsRequestSchema,
    reply: pointsReplySchema,
  })
  addPoints(
    @Caller() member: Member,
    @Input() { points }: { points: LocationPoint[] },
  ): Promise<PointsReply> {
    return this.points.add(member, points);
  }

  @Route('GET /shifts/:id/points', { summary: 'A shift’s route', access: 'foreman', reply: routeSchema })
  async readRoute(
    @Caller() member: Member,
    @PathId() id: string,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<Readable> {
    return jsonReply(reply, await this.points.routeOf(member, id), 'points');
  }

  @Route('GET /shifts/:id/point-times', {
    summary: 'When a shift’s points were taken, to tell what a correction would erase',
    access: 'worker',
    reply: pointTimesSchema,
  })
  async readTimes(@Caller() member: Member, @PathId() id: string): Promise<{ times: string[] }> {
    return { times: await this.points.timesOf(member, id) };
  }
}
