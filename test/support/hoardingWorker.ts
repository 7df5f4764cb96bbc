export default function hoard(megabytes: number) {
  return Array.from({ length: megabytes * 16 }, () => new Array(8192).fill(0.5)).length / 16;
}
