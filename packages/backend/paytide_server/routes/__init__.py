"""HTTP routes: parse the request, call a service, serialize the response."""
