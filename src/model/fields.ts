import { z } from "zod";

export const idSchema = z.string().min(1).max(120);
export const hexSchema = z.string().regex(/^#[0-9a-fA-F]{6}$/);
export const timestampSchema = z.iso.datetime();
export const pointSchema = z.tuple([z.number(), z.number()]);

/** A file in the app's image store: the SHA-256 of its bytes and an extension, never a path. */
export const imageNameSchema = z.string().regex(/^[0-9a-f]{64}\.(png|jpg)$/);

export type Point = z.infer<typeof pointSchema>;
