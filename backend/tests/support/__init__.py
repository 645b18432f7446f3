"""Test utilities. The benchmark and the development scripts use them too."""
