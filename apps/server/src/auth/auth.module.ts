import { Module } from '@nestjs/common';
import { AuthController } from './auth.controller.ts';
import { AuthService } from './auth.service.ts';
import { SignInCodes } from './signInCodes.ts';

@Module({ controllers: [AuthController], providers: [AuthService, SignInCodes] })
export class AuthModule {}
