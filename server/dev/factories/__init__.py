"""Builders of sample records, shared by the seed, the tests and the benchmarks. Each commits."""
